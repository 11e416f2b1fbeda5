import { useTranslation } from 'react-i18next';

import {
  Avatar,
  EmptyState,
  ListGroup,
  ListRow,
  PaginatedList,
  RowSkeleton,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useBlocks, type BlockItem } from '../../data/blocks';
import { formatShortDate } from '../../lib/dateFormat';
import { UnblockButton } from '../safety/UnblockButton';

export function BlockedScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const blocksQuery = useBlocks();

  return (
    <Screen>
      <StackHeader title={t('safety.blocked.title')} />
      <PaginatedList
        query={blocksQuery}
        skeleton={<RowSkeleton />}
        emptyState={
          <EmptyState
            illustration="noMessages"
            title={t('safety.blocked.emptyTitle')}
            message={t('safety.blocked.emptyMessage')}
          />
        }
        renderItem={(block) => <BlockRow block={block} />}
      />
    </Screen>
  );
}

function BlockRow({ block }: { block: BlockItem }): React.JSX.Element {
  const { t } = useTranslation();
  const name = block.name || t('chat.unnamedSeeker');
  const isCompany = block.role === 'employer';

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={block.name} shape={isCompany ? 'square' : 'circle'} />}
        title={name}
        subtitle={t('safety.blocked.since', { date: formatShortDate(block.created_at, t) })}
        // The list recycles rows, and a pending request must not pass to another user's button.
        trailing={<UnblockButton key={block.id} target={{ userId: block.id, name, isCompany }} />}
      />
    </ListGroup>
  );
}
