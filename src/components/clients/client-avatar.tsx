import { Avatar } from "@/components/shared/avatar";
import type { Client } from "@/domain/entities";

interface ClientAvatarProps {
  client: Client;
}

export function ClientAvatar({ client: { data } }: ClientAvatarProps) {
  return <Avatar name={data.name} icon={data.type === "commercial" ? "business" : undefined} />;
}
