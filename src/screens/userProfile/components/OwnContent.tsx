import type { ReactElement } from 'react';
import { StatePlaceholder } from '../../../components/common/StatePlaceholder';
import { useAppSelector } from '../../../store/hooks';
import { selectOwnLists } from '../../../store/listSelectors';
import { selectOwnTags } from '../../../store/tagSelectors';
import { ContentList } from './ContentList';

interface OwnContentProps {
  header: ReactElement;
}

export function OwnContent({ header }: OwnContentProps) {
  const lists = useAppSelector(selectOwnLists);
  const tags = useAppSelector(selectOwnTags);

  return (
    <ContentList
      header={header}
      lists={lists}
      placeholder={
        <StatePlaceholder icon="map-marker-outline" title="Your places will show up here" />
      }
      tags={tags}
    />
  );
}
