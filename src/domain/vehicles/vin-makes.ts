/**
 * Each make's VIN prefixes, separated by spaces. A manufacturer identifier (three characters) that
 * several makes share, such as 1C4 or JN8, is listed only with the characters that tell them apart.
 */
type PrefixTable = Record<string, string>;

const LIGHT_VEHICLE_PREFIXES: PrefixTable = {
  Acura: "19U 19V 2HN 5FR 5J8 JH4",
  "Alfa Romeo": "ZAR ZAS",
  "Aston Martin": "SCF",
  Audi: "TRU WA1 WAU WUA",
  Bentley: "SCB SJA",
  BMW: "3MF 3MW 4US 5UM 5UX 5YM WB5 WBA WBS WBX WBY",
  Buick: "1G4 2G4 3G5 5GA KL4 LRB W04",
  Cadillac: "1G6 1GY 3GY",
  Chevrolet: "1G1 1GA 1GB 1GC 1GN 2G1 2GB 2GC 2GN 3G1 3GB 3GC 3GN KL1 KL7 KL8",
  Chrysler: "1A4 1A8 1C3CC 1C3EL 1C3LC 2A4 2A8 2C3CC 2C3KA 2C3LA 2C4RC 2C8 3A4 3A8 3C4FY 3C8",
  Dodge:
    "1B3 1B4 1B7 1C3CD 1C4RD 1C4SD 1D3 1D4 1D7 1D8 2B3 2B4 2B7 2C3CD 2C4RD 2D4 2D8 3B7 3C4PD 3D4 3D7",
  Ferrari: "ZFF",
  Fiat: "3C3AF 3C3CF ZFA ZFBCF",
  Ford: "1FA 1FB 1FC 1FD 1FM 1FT 1ZV 2FA 2FM 2FT 3FA 3FM 3FT MAJ NM0 WF0",
  Genesis: "KMT KMU",
  GMC: "1GD 1GJ 1GK 1GT 2GK 2GT 3GK 3GT",
  Honda: "19X 1HG 2HG 2HJ 2HK 3CZ 3HG 5FN 5FP 5J6 7FA JHL JHM SHH SHS",
  Hummer: "5GR 5GT",
  Hyundai: "3KPC 5NMJ 5NMS 5NMZ 5NP 5NT 5XYZ KM8 KMHC KMHD KMHE KMHH KMHL KMHT KMHW",
  Infiniti: "3PC 5N1AL 5N1DL 5N3 JN1CV JN1EV JNK JNR",
  Isuzu: "JAA",
  Jaguar: "SAD SAJ",
  Jeep: "1C4AJ 1C4BJ 1C4HJ 1C4JJ 1C4NJ 1C4PJ 1C4RJ 1C4SJ 1C6HJ 1C6JJ 1J4 1J8 3C4NJ ZACCJ ZACNJ",
  Kia: "3KPA 3KPF 5XX 5XYK 5XYP 5XYR KNA KND",
  Lamborghini: "ZHW ZPB",
  "Land Rover": "SAL",
  Lexus: "2T2 58A JT6 JT8 JTH JTJ",
  Lincoln: "1LN 2LM 2LN 3LN 5LM 5LT",
  Lotus: "SCC",
  Lucid: "50E",
  Maserati: "ZAM ZN6",
  Mazda: "1YV 3MV 3MZ 4F2 4F4 7MM JM1 JM3",
  McLaren: "SBM",
  "Mercedes-Benz": "4JG 55S W1K W1N W1W W1Y W1Z WDB WDC WDD",
  Mercury: "1ME 2ME 2MR 3ME 4M2",
  Mini: "WMW WMZ",
  Mitsubishi: "4A3 4A4 JA3 JA4 ML3",
  Nissan:
    "1N4 1N6 3N1 3N8 5N1AA 5N1AN 5N1AR 5N1AT 5N1AZ 5N1BT 5N1DR JN1AZ JN1BJ JN8AF JN8AS JN8AT JN8BT",
  Oldsmobile: "1G3 1GH",
  Plymouth: "1P3 1P4 2P4",
  Polestar: "LPS",
  Pontiac: "1G2 1GM 2G2 5Y2 6G2",
  Porsche: "WP0 WP1",
  Ram: "1C6RR 1C6SR 3C6 3C7 ZFBER ZFBHR",
  Rivian: "7FC 7PD",
  "Rolls-Royce": "SCA",
  Saab: "5S3 YS3",
  Saturn: "1G8A 1G8J 1G8Z 3GS 5GZ",
  Scion: "JTK",
  Smart: "WME",
  Subaru: "4S3 4S4 JF1G JF1S JF1V JF2",
  Suzuki: "2S3 JS2 JS3 KL5",
  Tesla: "5YJ 7G2 7SA",
  Toyota:
    "1NX 2T1 2T3 3TM 3TY 4T1 4T3 4T4 4TA 5TB 5TD 5TE 5TF 5YF 7MU JT2 JT3 JT4 JTD JTE JTM JTNB",
  Volkswagen: "1V2 1VW 3VV 3VW WV2 WVG WVW",
  Volvo: "7JR LYV YV1 YV4",
};

/** Heavy trucks and motorcycles, whose VINs do not encode the cycle of the model year. */
const OTHER_VEHICLE_PREFIXES: PrefixTable = {
  BMW: "WB1",
  Ducati: "ZDM",
  Freightliner: "1FU 1FV 3AK 3AL 4UZ",
  "Harley-Davidson": "1HD 5HD",
  Hino: "5PV JHB",
  Honda: "1HF JH2",
  International: "1HS 1HT 3HA 3HS",
  Isuzu: "JAL",
  Kawasaki: "JKA",
  Kenworth: "1NK 1XK 2NK",
  Mack: "1M1 1M2",
  Peterbilt: "1NP 1XP 2NP",
  Suzuki: "JS1",
  Volvo: "4V4 4V5",
  "Western Star": "5KJ 5KK",
  Yamaha: "JYA",
};

/** Manufacturer identifiers of light vehicles that are sold under more than one make. */
const SHARED_LIGHT_VEHICLE_PREFIXES =
  "1C3 1C4 1C6 1G5 1G8 2C3 2C4 2CN 3C3 3C4 3KP 3MY 3N6 5N1 5NM 5XY JF1 JN1 JN8 JTL JTN KMH ZAC ZFB";

function listPrefixMakes(table: PrefixTable): { prefix: string; name: string }[] {
  return Object.entries(table).flatMap(([name, prefixes]) =>
    prefixes.split(" ").map((prefix) => ({ prefix, name })),
  );
}

/** No prefix starts with another, so a VIN matches at most one entry. */
export const VIN_MAKES = [LIGHT_VEHICLE_PREFIXES, OTHER_VEHICLE_PREFIXES].flatMap(listPrefixMakes);

export function findVinMake(vin: string): string | undefined {
  return VIN_MAKES.find(({ prefix }) => vin.startsWith(prefix))?.name;
}

/** False for an unknown manufacturer. */
export function isLightVehicleVin(vin: string): boolean {
  return [...Object.values(LIGHT_VEHICLE_PREFIXES), SHARED_LIGHT_VEHICLE_PREFIXES]
    .flatMap((prefixes) => prefixes.split(" "))
    .some((prefix) => vin.startsWith(prefix));
}
