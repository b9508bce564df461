import { Component, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { layout } from "@/theme/metrics";

import { ErrorState } from "./error-state";
import { SurfaceView } from "./surface-view";

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a crashed tree with a retry screen. The fallback needs no provider above it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <SurfaceView surface="header" style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <ErrorState
            title="Something went wrong"
            onRetry={() => this.setState({ hasError: false })}
          />
        </ScrollView>
      </SurfaceView>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: layout.gutter },
});
