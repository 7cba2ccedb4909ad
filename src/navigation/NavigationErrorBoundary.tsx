import type { InitialState } from "@react-navigation/native";
import { Component, type ReactNode } from "react";
import { CrashScreen } from "../screens/error/CrashScreen";
import { createStackState } from "./linking";
import { RootNavigator } from "./RootNavigator";

interface BoundaryState {
  hasError: boolean;
  initialState?: InitialState;
}

/** Renders the navigator, and mounts it again after a render error. The store is unaffected. */
export class NavigationErrorBoundary extends Component<object, BoundaryState> {
  state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  private remountNavigator(initialState: InitialState): void {
    this.setState({ hasError: false, initialState });
  }

  render(): ReactNode {
    if (!this.state.hasError) return <RootNavigator initialState={this.state.initialState} />;
    return (
      <CrashScreen
        onResume={() => this.remountNavigator(createStackState("Sheet"))}
        onGoHome={() => this.remountNavigator(createStackState())}
      />
    );
  }
}
