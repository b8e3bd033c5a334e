import { IconTile } from '../../../components/common/IconTile';
import { TextButton } from '../../../components/common/TextButton';
import { clearRecentQueries, selectRecentQueries } from '../../../store/browsingHistory';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SUGGESTION_TILE_SIZE, SuggestionRow } from './SuggestionRow';
import { SuggestionSection } from './SuggestionSection';

const EXAMPLE_QUERIES = [
  { text: 'pizza in Milan', icon: 'pizza', hue: 'restaurant' },
  { text: 'park near me', icon: 'tree', hue: 'place' },
  { text: 'castle in France', icon: 'castle', hue: 'historical' },
] as const;

interface RecentQueriesProps {
  onSubmit: (text: string) => void;
}

/** Shows example queries until the user has searched. */
export function RecentQueries({ onSubmit }: RecentQueriesProps) {
  const dispatch = useAppDispatch();
  const recentQueries = useAppSelector(selectRecentQueries);

  if (recentQueries.length === 0) {
    return (
      <SuggestionSection title="Try a search">
        {EXAMPLE_QUERIES.map(({ text, icon, hue }) => (
          <SuggestionRow
            key={text}
            tile={<IconTile icon={icon} hue={hue} size={SUGGESTION_TILE_SIZE} />}
            title={text}
            onPress={() => onSubmit(text)}
          />
        ))}
      </SuggestionSection>
    );
  }
  return (
    <SuggestionSection
      title="Recent"
      headerRight={
        <TextButton
          label="Clear"
          accessibilityLabel="Clear recent searches"
          variant="link"
          isCompact
          onPress={() => dispatch(clearRecentQueries())}
        />
      }
    >
      {recentQueries.map(text => (
        <SuggestionRow
          key={text}
          tile={<IconTile icon="history" hue="neutral" size={SUGGESTION_TILE_SIZE} />}
          title={text}
          onPress={() => onSubmit(text)}
        />
      ))}
    </SuggestionSection>
  );
}
