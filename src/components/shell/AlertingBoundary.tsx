import { Component, type ReactNode } from "react";
import { QuickAlert } from "../alert/QuickAlert";
import { CrashScreen } from "./CrashScreen";

interface State {
  error: Error | null;
}

/** The services live outside React, so an alert can still be sent when a screen has failed. */
export class AlertingBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { error: null };

  static getDerivedStateFromError(error: Error): State {
    return { error };
  }

  render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    const retry = async () => this.setState({ error: null });
    return (
      <QuickAlert>
        {(holdToSend) => <CrashScreen error={error} retry={retry} footer={holdToSend} />}
      </QuickAlert>
    );
  }
}
