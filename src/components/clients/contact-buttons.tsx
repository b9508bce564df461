import { useState } from "react";

import { ActionSheet, type SheetAction } from "@/components/shared/action-sheet";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { useContactActions } from "@/hooks/device/use-contact-actions";
import { type StopDestination, useNavigateToStop } from "@/hooks/mileage/use-navigate-to-stop";

interface ContactButtonsProps {
  phone?: string;
  email?: string;
  destination?: StopDestination;
}

/** Call, Message and Navigate, each shown only when its value is present. */
export function ContactButtons({ phone, email, destination }: ContactButtonsProps) {
  const { callPhone, composeSms, composeMail } = useContactActions();
  const navigateToStop = useNavigateToStop();
  const [isChannelSheetOpen, setIsChannelSheetOpen] = useState(false);

  const channels: SheetAction[] = [];
  if (phone) {
    channels.push({
      label: "Text message",
      description: phone,
      icon: "sms",
      onPress: () => composeSms(phone),
    });
  }
  if (email) {
    channels.push({
      label: "E-mail",
      description: email,
      icon: "mail",
      onPress: () => composeMail(email),
    });
  }
  const startMessage =
    channels.length === 1 ? channels[0].onPress : () => setIsChannelSheetOpen(true);

  return (
    <>
      <ButtonRow>
        {phone ? (
          <Button
            label="Call"
            icon="call"
            variant="neutral"
            size="small"
            onPress={() => callPhone(phone)}
          />
        ) : null}
        {channels.length > 0 && (
          <Button
            label="Message"
            icon="chat"
            variant="neutral"
            size="small"
            onPress={startMessage}
          />
        )}
        {destination ? (
          <Button
            label="Navigate"
            icon="near-me"
            variant="neutral"
            size="small"
            onPress={() => navigateToStop(destination)}
          />
        ) : null}
      </ButtonRow>
      <ActionSheet
        visible={isChannelSheetOpen}
        title="Send a message"
        actions={channels}
        onClose={() => setIsChannelSheetOpen(false)}
      />
    </>
  );
}
