import type { Transaction } from "@/database/database";
import {
  findRecordsByKey,
  scanExistingRecords,
  storeDuplicateKeys,
} from "@/database/repositories/transfer/import-duplicates";
import { storePlannedRecords } from "@/database/repositories/transfer/import-plan";
import type { EntityData } from "@/domain/records";
import type { KnownRecord } from "@/domain/transfer/imports";

import { getIdentity, type Identity, type MatchedEntity } from "./record-identity";

/** The known records that one chunk of rows can match. The others stay in the database. */
export interface DuplicateIndex<E extends MatchedEntity> {
  /** Matches on the unique key, then on name and one detail, then on name if nothing disagrees. */
  findDuplicate(data: EntityData<E>): KnownRecord<E> | undefined;
  /** Counts no further than 2. */
  countNameMatches(data: EntityData<E>): number;
  addRecord(record: KnownRecord<E>): void;
  /** Replaces the data of a planned record. The name must stay the same. */
  updateRecord(record: KnownRecord<E>, data: EntityData<E>): void;
  /** Stores the new keys, and the planned records that were added or updated. */
  storeChanges(): Promise<void>;
}

interface KeyedIdentity {
  identity: Identity;
  /** Each maps to the latest record with that unique key, or with that name and detail. */
  lookupKeys: string[];
  /** Map to the first and the second record with the name, however many share it. */
  nameKeys: string[];
}

function buildKeys(identity: Identity): KeyedIdentity {
  const { name, uniqueKey, details } = identity;
  const detailKeys = details.map((detail, index) => detail && `${name}|${index}|${detail}`);
  return {
    identity,
    lookupKeys: [uniqueKey, ...detailKeys].filter(Boolean),
    nameKeys: [`${name}|first`, `${name}|second`],
  };
}

function isContradiction(first: string, second: string): boolean {
  return first !== "" && second !== "" && first !== second;
}

/** The index can look up and add only the records whose data is among `candidates`. */
export async function loadDuplicateIndex<E extends MatchedEntity>(
  tx: Transaction,
  entity: E,
  candidates: readonly EntityData<E>[],
): Promise<DuplicateIndex<E>> {
  const keysByData = new Map<EntityData<E>, KeyedIdentity>();
  function getKeys(data: EntityData<E>): KeyedIdentity {
    const keys = keysByData.get(data) ?? buildKeys(getIdentity(entity, data));
    keysByData.set(data, keys);
    return keys;
  }

  const recordsByKey = await findRecordsByKey(
    tx,
    entity,
    candidates.map(getKeys).flatMap(({ lookupKeys, nameKeys }) => lookupKeys.concat(nameKeys)),
  );
  const newEntries: [key: string, recordId: string][] = [];
  const changedRecords = new Set<KnownRecord<E>>();

  function assignKeys(record: KnownRecord<E>, keys: string[]): void {
    for (const key of keys) {
      recordsByKey.set(key, record);
      newEntries.push([key, record.id]);
    }
    if (record.rowNumber) changedRecords.add(record);
  }

  return {
    findDuplicate(data) {
      const { identity, lookupKeys, nameKeys } = getKeys(data);
      const keyMatch = lookupKeys.map((key) => recordsByKey.get(key)).find(Boolean);
      const match = keyMatch ?? recordsByKey.get(nameKeys[0]);
      if (!match) return undefined;

      const { uniqueKey, details } = getKeys(match.data).identity;
      if (isContradiction(uniqueKey, identity.uniqueKey)) return undefined;
      const hasOtherDetails = details.some((detail, index) =>
        isContradiction(detail, identity.details[index]),
      );
      return keyMatch || !hasOtherDetails ? match : undefined;
    },
    countNameMatches: (data) =>
      getKeys(data).nameKeys.filter((key) => recordsByKey.has(key)).length,
    addRecord(record) {
      const { lookupKeys, nameKeys } = getKeys(record.data);
      const unusedNameKey = nameKeys.find((key) => !recordsByKey.has(key));
      assignKeys(record, unusedNameKey ? [...lookupKeys, unusedNameKey] : lookupKeys);
    },
    updateRecord(record, data) {
      record.data = data;
      assignKeys(record, getKeys(data).lookupKeys);
    },
    async storeChanges() {
      await storePlannedRecords(tx, entity, [...changedRecords]);
      await storeDuplicateKeys(tx, entity, newEntries);
    },
  };
}

/** Stores the keys of the saved records of `entity`. Call it once, before planning its rows. */
export function indexExistingRecords<E extends MatchedEntity>(
  tx: Transaction,
  entity: E,
): Promise<void> {
  return scanExistingRecords(tx, entity, async (records) => {
    const candidates = records.map(({ data }) => data);
    const index = await loadDuplicateIndex(tx, entity, candidates);
    records.forEach((record) => index.addRecord(record));
    await index.storeChanges();
  });
}

/** "Same part as row 4." or "You already have this part." */
export function describeDuplicate<E extends MatchedEntity>(
  entity: E,
  { rowNumber }: KnownRecord<E>,
): string {
  return rowNumber ? `Same ${entity} as row ${rowNumber}.` : `You already have this ${entity}.`;
}
