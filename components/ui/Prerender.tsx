import { Component, type PropsWithChildren, type ReactNode, Suspense, use } from 'react';

type State = { hasFailed: boolean };

const NEVER = new Promise<null>(() => {});

function NeverReady(): ReactNode {
  return use(NEVER);
}

/**
 * Renders its children and drops the result, or the error, so that only their code gets loaded. A
 * hidden Activity would mount them, and on Android a focused field could then raise the keyboard.
 */
export class Prerender extends Component<PropsWithChildren, State> {
  state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (this.state.hasFailed) return null;
    return (
      <Suspense>
        {this.props.children}
        <NeverReady />
      </Suspense>
    );
  }
}
