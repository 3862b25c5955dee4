import BareFrame from "@/src/app/BareFrame";
import TroubleScreen from "@/src/screens/TroubleScreen";
import { Component, type ReactNode } from "react";

interface CrashBoundaryProps {
  children: ReactNode;
}

export default class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <BareFrame>
        <TroubleScreen cause="crashed" onRetry={() => this.setState({ crashed: false })} />
      </BareFrame>
    );
  }
}
