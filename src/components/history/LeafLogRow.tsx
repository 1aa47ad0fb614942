import type { ReactElement } from 'react';
import type { LeafLog } from '../../domain/types/history';
import { translate } from '../../i18n/translate';
import { ListRow } from '../ui/ListRow';
import { DateCaption } from './DateCaption';
import { LEAF_CONDITION_ICONS } from './leafConditionIcons';

interface Props {
  leafLog: LeafLog;
}

export function LeafLogRow({ leafLog: { condition, note, date } }: Props): ReactElement {
  return (
    <ListRow
      {...LEAF_CONDITION_ICONS[condition]}
      title={translate(`leafLog.${condition}.label`)}
      subtitle={note ?? undefined}
      accessory={<DateCaption date={date} />}
    />
  );
}
