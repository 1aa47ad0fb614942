import type { ReactElement } from 'react';
import { IconLine } from './IconLine';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  message: string;
}

export function FieldError({ message }: Props): ReactElement {
  useAnnouncement(message);
  return <IconLine icon="alert-circle" color="danger" text={message} />;
}
