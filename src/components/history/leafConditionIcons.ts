import type { LeafCondition } from '../../domain/types/history';
import type { RowContent } from '../ui/ListRow';

export const LEAF_CONDITION_ICONS: Record<LeafCondition, Pick<RowContent, 'icon' | 'iconColor'>> = {
  healthy: { icon: 'leaf', iconColor: 'primary' },
  pale: { icon: 'leaf-outline', iconColor: 'sun' },
  scorched: { icon: 'flame', iconColor: 'danger' },
  wilted: { icon: 'water', iconColor: 'shade' },
  coldDamaged: { icon: 'snow', iconColor: 'cold' },
};
