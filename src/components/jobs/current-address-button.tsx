import { Banner } from "@/components/shared/banner";
import { Button } from "@/components/shared/button";
import { PermissionBanner } from "@/components/shared/permission-banner";
import { useCurrentAddress } from "@/hooks/jobs/use-current-address";

interface CurrentAddressButtonProps {
  onFound: (address: string) => void;
}

export function CurrentAddressButton({ onFound }: CurrentAddressButtonProps) {
  const { requestAddress, isPending, failure } = useCurrentAddress(onFound);

  return (
    <>
      <Button
        label="Use my location"
        icon="my-location"
        variant="tinted"
        size="small"
        loading={isPending}
        onPress={requestAddress}
      />
      {failure === "denied" && (
        <PermissionBanner message="Precise location is off. Turn it on, or type the address." />
      )}
      {failure === "unavailable" && (
        <Banner
          tone="warning"
          message="Couldn't find your location. Try again, or type the address."
        />
      )}
    </>
  );
}
