import type { ClientData } from "@/domain/entities";

export function buildClient(overrides: Partial<ClientData> = {}): ClientData {
  return { name: "Dana Ruiz", type: "individual", taxExempt: false, notes: "", ...overrides };
}
