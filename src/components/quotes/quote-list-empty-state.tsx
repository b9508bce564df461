import { useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";

import { Button } from "@/components/shared/button";
import { EmptyState } from "@/components/shared/empty-state";
import type { QuoteView } from "@/database/repositories/quotes/quote-queries";

type EmptyReason = QuoteView | "search";

interface QuoteListEmptyStateProps {
  reason: EmptyReason;
}

const EMPTY_STATES: Record<EmptyReason, ComponentProps<typeof EmptyState>> = {
  open: {
    icon: "task-alt",
    title: "No open quotes",
    message: "A quote shows here until the client decides or it expires.",
  },
  approved: {
    icon: "draw",
    title: "No approved quotes",
    message: "A quote shows here from its approval until you invoice it.",
  },
  expired: {
    icon: "event-available",
    title: "Nothing expired",
    message: "A quote with no answer shows here after its last valid day.",
  },
  declined: {
    icon: "thumb-up",
    title: "Nothing declined",
    message: "Work that a client turns down is kept here and on the vehicle for next time.",
  },
  all: {
    icon: "request-quote",
    title: "Write your first quote",
    message: "Price the work, then have the client sign on your phone. No signal needed.",
  },
  search: {
    icon: "search-off",
    title: "No quotes match",
    message: "Try a client's name, a quote's number or title, or a plate.",
  },
};

export function QuoteListEmptyState({ reason }: QuoteListEmptyStateProps) {
  const navigation = useNavigation();

  return (
    <EmptyState {...EMPTY_STATES[reason]}>
      {reason === "all" && (
        <Button
          label="New quote"
          icon="add"
          onPress={() => navigation.navigate("QuoteEditor", {})}
        />
      )}
    </EmptyState>
  );
}
