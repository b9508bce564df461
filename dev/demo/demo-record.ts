import dayjs from "dayjs";
import { v5 as createUuidV5 } from "uuid";

import type { EntityData, EntityName } from "@/domain/records";

const DEMO_NAMESPACE = "7d0f6c1e-52b4-4c57-9a53-3f1f0b8e6a21";

export interface DemoRecord {
  entity: EntityName;
  id: string;
  data: EntityData<EntityName>;
  createdAt?: string;
}

/** The same `entity` and `key` always give the same id, so any file can refer to any record. */
export function getDemoId(entity: EntityName, key: string): string {
  return createUuidV5(`${entity}:${key}`, DEMO_NAMESPACE);
}

export function createDemoRecord<Entity extends EntityName>(
  entity: Entity,
  key: string,
  data: EntityData<Entity>,
  createdAt?: string,
): DemoRecord {
  return { entity, id: getDemoId(entity, key), data, createdAt };
}

/** Returns the local date `dayOffset` days from today, as YYYY-MM-DD. */
export function getDemoDate(dayOffset: number): string {
  return dayjs().add(dayOffset, "day").format("YYYY-MM-DD");
}

/** Returns the UTC timestamp of `localTime` (HH:mm) on the day `dayOffset` days from today. */
export function getDemoTimestamp(dayOffset: number, localTime = "09:00"): string {
  return dayjs(`${getDemoDate(dayOffset)}T${localTime}`).toISOString();
}
