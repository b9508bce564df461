import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from "@tanstack/react-query";

import { createOrUpdateRecord, restoreRecord } from "@/database/records";
import {
  archiveClient,
  type ClientDetail,
  type ClientFilter,
  type ClientListItem,
  deleteClient,
  findClientDetail,
  hasClients,
  listClients,
  restoreClient,
} from "@/database/repositories/clients/clients";
import { invoices } from "@/database/schema/billing";
import { clients } from "@/database/schema/clients";
import { vehicles } from "@/database/schema/vehicles";
import type { ClientInput } from "@/domain/clients/clients";
import type { Client } from "@/domain/entities";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";
import { useUndoableMutation } from "@/hooks/database/use-undoable-mutation";

const tables = [clients, vehicles, invoices];

export function useClients(filter: ClientFilter): UseInfiniteQueryResult<ClientListItem[]> {
  return useLocalPagedQuery({
    queryKey: ["clients", "list", filter],
    tables,
    queryFn: (reader, page) => listClients(reader, filter, page),
  });
}

export function useHasClients(): UseQueryResult<boolean> {
  return useLocalQuery({ queryKey: ["clients", "exists"], tables, queryFn: hasClients });
}

export function useClient(clientId: string): UseQueryResult<ClientDetail | null> {
  return useLocalQuery({
    queryKey: ["clients", "detail", clientId],
    tables,
    queryFn: (reader) => findClientDetail(reader, clientId),
  });
}

export function useSaveClient(clientId?: string): UseMutationResult<Client, Error, ClientInput> {
  return useLocalMutation((tx, input: ClientInput) =>
    createOrUpdateRecord(tx, "client", input, clientId),
  );
}

export function useDeleteClient(): UseMutationResult<void, Error, string> {
  return useUndoableMutation({
    action: deleteClient,
    undoAction: (tx, clientId) => restoreRecord(tx, "client", clientId),
    getMessage: () => "Client deleted",
  });
}

export function useArchiveClient(): UseMutationResult<void, Error, string> {
  return useUndoableMutation({
    action: archiveClient,
    undoAction: restoreClient,
    getMessage: () => "Client archived",
  });
}

export function useRestoreClient(): UseMutationResult<void, Error, string> {
  return useLocalMutation(restoreClient);
}
