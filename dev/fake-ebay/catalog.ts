import { PART_PICTURES } from "./pictures";

export interface CatalogItem {
  title: string;
  /** Dollars, as a decimal string. */
  price: string;
  url: string;
  imageUrl?: string;
  /** "2019 Honda CR-V" */
  vehicleName: string;
}

const VEHICLE_NAMES = [
  "2019 Honda CR-V",
  "2014 Ford F-150",
  "2018 Toyota Camry",
  "2020 Ford Transit",
  "2016 Jeep Wrangler",
];
const BRANDS = ["Ridgeway", "Northbolt", "Kestrel Pro", "Ironvale"];
const PRODUCTS = [
  { name: "Front Ceramic Brake Pads with Hardware", baseDollars: 32, imageUrl: PART_PICTURES.pads },
  { name: "Front Brake Rotors, Coated, Pair", baseDollars: 84, imageUrl: PART_PICTURES.rotor },
  { name: "Engine Oil Filter", baseDollars: 6, imageUrl: PART_PICTURES.filter },
  { name: "Iridium Spark Plugs, Set of 4", baseDollars: 28 },
  { name: "Remanufactured Alternator", baseDollars: 139 },
  { name: "Serpentine Belt", baseDollars: 19 },
];

const CATALOG: CatalogItem[] = VEHICLE_NAMES.flatMap((vehicleName, vehicleIndex) =>
  BRANDS.flatMap((brand, brandIndex) =>
    PRODUCTS.map(({ name, baseDollars, imageUrl }, productIndex) => {
      const partNumber = `${brand[0]}4${vehicleIndex}${brandIndex}${productIndex}`;
      return {
        title: `${brand} ${partNumber} ${name} for ${vehicleName}`,
        price: `${baseDollars + brandIndex * 3 + vehicleIndex}.95`,
        url: `https://listings.example/itm/${partNumber}`,
        imageUrl,
        vehicleName,
      };
    }),
  ),
);

export function isKnownVehicle(vehicleName: string): boolean {
  return VEHICLE_NAMES.includes(vehicleName);
}

/** Returns the invented listings whose title has every keyword and that fit `vehicleName`. */
export function searchCatalog(keywords: string, vehicleName?: string): CatalogItem[] {
  const terms = keywords.toLowerCase().split(/\s+/);
  return CATALOG.filter(
    (item) =>
      terms.every((term) => item.title.toLowerCase().includes(term)) &&
      (!vehicleName || item.vehicleName === vehicleName),
  );
}
