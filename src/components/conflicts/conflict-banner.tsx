import { useNavigation } from "@react-navigation/native";

import { Banner } from "@/components/shared/banner";
import { useUnreviewedConflict } from "@/hooks/sync/use-conflicts";

interface ConflictBannerProps {
  recordId: string;
}

/** Shows on a record's own screen until its conflicts are reviewed. */
export function ConflictBanner({ recordId }: ConflictBannerProps) {
  const navigation = useNavigation();
  const { data: conflict } = useUnreviewedConflict(recordId);
  if (!conflict) return null;

  return (
    <Banner
      tone="danger"
      icon="call-split"
      message="This was changed on two devices."
      action={{
        label: "Review",
        onPress: () => navigation.navigate("ConflictDetail", { conflictId: conflict.id }),
      }}
    />
  );
}
