import type { ClientData, PartData, SupplierData, VehicleData } from "@/domain/entities";
import type { EntityData } from "@/domain/records";
import { formatVehicleName } from "@/domain/vehicles/vehicles";

const NATIONAL_PHONE_PATTERN = /^1?(\d{10}).*/;

export type MatchedEntity = "client" | "vehicle" | "part" | "supplier";

/** Normalized values that identify a record. An unknown value is "". */
export interface Identity {
  name: string;
  /** Identifies the record whatever its name. */
  uniqueKey: string;
  /** Tell apart the records that share a name. */
  details: string[];
}

/** Lowercase words without accents or punctuation. */
function splitWords(text: string): string[] {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.]/g, "")
    .split(/[\s,-]+/)
    .filter(Boolean);
}

function toMatchKey(text = ""): string {
  return splitWords(text).join("");
}

function getClientIdentity({ name, phone = "", email = "", address }: ClientData): Identity {
  return {
    // Sorted, so that "Ruiz, Dana" matches "Dana Ruiz".
    name: splitWords(name).sort().join(" "),
    uniqueKey: "",
    details: [
      phone.replace(/\D/g, "").replace(NATIONAL_PHONE_PATTERN, "$1"),
      email.toLowerCase(),
      toMatchKey(address),
    ],
  };
}

function getVehicleIdentity(vehicle: VehicleData): Identity {
  return {
    name: vehicle.clientId + toMatchKey(formatVehicleName(vehicle)),
    uniqueKey: vehicle.vin ?? "",
    details: [toMatchKey(vehicle.plate), toMatchKey(vehicle.unitNumber)],
  };
}

function getPartIdentity({ name, partNumber }: PartData): Identity {
  // Punctuation is significant in a part's name: "1.5 in hose" is not "15 in hose".
  return { name: name.toLowerCase(), uniqueKey: toMatchKey(partNumber), details: [] };
}

function getSupplierIdentity({ name }: SupplierData): Identity {
  return { name: toMatchKey(name), uniqueKey: "", details: [] };
}

const IDENTITY_GETTERS: { [E in MatchedEntity]: (data: EntityData<E>) => Identity } = {
  client: getClientIdentity,
  vehicle: getVehicleIdentity,
  part: getPartIdentity,
  supplier: getSupplierIdentity,
};

export function getIdentity<E extends MatchedEntity>(entity: E, data: EntityData<E>): Identity {
  return IDENTITY_GETTERS[entity](data);
}
