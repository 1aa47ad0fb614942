import { Component, type ReactNode } from 'react';
import { translate } from '../../i18n/translate';
import { Button } from '../ui/Button';
import { ErrorPage } from './ErrorPage';

interface Props {
  children: ReactNode;
}

interface State {
  hasCrashed: boolean;
}

/** Catches a render error. Restart mounts the children again, which reloads the stored data. */
export class CrashBoundary extends Component<Props, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <ErrorPage title={translate('launch.crashTitle')} message={translate('launch.crashMessage')}>
        <Button
          label={translate('launch.restart')}
          onPress={() => this.setState({ hasCrashed: false })}
        />
      </ErrorPage>
    );
  }
}
