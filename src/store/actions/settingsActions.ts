import type { Units } from '../../domain/types/settings';
import type { ActionContext } from '../createActionContext';

export interface SettingsActions {
  setUnits(units: Units): Promise<boolean>;
  /** Keeps the saved place. */
  setManualLocationMode(): Promise<boolean>;
  openAppSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
}

export function createSettingsActions(context: ActionContext): SettingsActions {
  const { store, runAction, commitSettings } = context;
  const { systemSettings } = context.services;

  function reportFailure(cause: unknown): void {
    store.setState({ failure: { code: 'systemSettingsFailed', cause } });
  }

  return {
    setUnits: (units) => runAction(() => commitSettings({ units })),
    setManualLocationMode: () => runAction(() => commitSettings({ locationMode: 'manual' })),
    openAppSettings: () => systemSettings.openAppSettings().catch(reportFailure),
    openExactAlarmSettings: () => systemSettings.openExactAlarmSettings().catch(reportFailure),
  };
}
