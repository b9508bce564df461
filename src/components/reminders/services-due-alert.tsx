import { useNavigation } from "@react-navigation/native";

import { Banner } from "@/components/shared/banner";
import { useReminderCount } from "@/hooks/reminders/use-reminders";
import { formatCount } from "@/utils/text";

/** Opens Reminders. Renders nothing while no service is due. */
export function ServicesDueAlert() {
  const navigation = useNavigation();
  const { data: dueCount = 0 } = useReminderCount("all");
  if (dueCount === 0) return null;

  return (
    <Banner
      grow
      tone="danger"
      icon="notifications"
      message={`${formatCount(dueCount, "service")} due`}
      onPress={() => navigation.navigate("Reminders")}
    />
  );
}
