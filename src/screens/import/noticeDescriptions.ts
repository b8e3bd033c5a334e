import type { ImportNoticeCode } from '../../api/generated';
import type { IconName } from '../../components/common/Icon';
import { formatQuantity } from '../../domain/formatting';

interface NoticeDescription {
  icon: IconName;
  noun: [singular: string, plural?: string];
  outcome: 'skipped' | 'ignored' | 'rounded' | 'shortened';
  explanation: string;
}

export const NOTICE_DESCRIPTIONS: Record<ImportNoticeCode, NoticeDescription> = {
  duplicate: {
    icon: 'content-copy',
    noun: ['duplicate'],
    outcome: 'skipped',
    explanation: 'These are already on your map, or appear in the file more than once.',
  },
  not_a_point: {
    icon: 'vector-polyline',
    noun: ['route or area', 'routes or areas'],
    outcome: 'skipped',
    explanation: 'Pinfolio imports single places, not lines or shapes.',
  },
  linked_file: {
    icon: 'link-variant',
    noun: ['linked file'],
    outcome: 'skipped',
    explanation: 'The file only links to these. Export the map with its data and import that.',
  },
  unrelated_file: {
    icon: 'file-outline',
    noun: ['other file'],
    outcome: 'skipped',
    explanation: 'We found no places in these files.',
  },
  unreadable_file: {
    icon: 'file-alert-outline',
    noun: ['unreadable file'],
    outcome: 'skipped',
    explanation: "These files are damaged, or weren't saved as UTF-8 text.",
  },
  extra_cells: {
    icon: 'table-alert',
    noun: ['misaligned position'],
    outcome: 'ignored',
    explanation:
      'These rows have more cells than the header, often because of a comma outside quotes, so they need a location.',
  },
  invalid_position: {
    icon: 'map-marker-alert-outline',
    noun: ['invalid position'],
    outcome: 'ignored',
    explanation: 'Latitude must be from −90 to 90, and longitude from −180 to 180.',
  },
  invalid_rating: {
    icon: 'star-off-outline',
    noun: ['rating'],
    outcome: 'ignored',
    explanation: 'A rating must be from 1 to 5. These places have no stars.',
  },
  rounded_rating: {
    icon: 'star-half-full',
    noun: ['rating'],
    outcome: 'rounded',
    explanation: 'Ratings in Pinfolio are whole stars.',
  },
  invalid_date: {
    icon: 'calendar-alert',
    noun: ['unreadable date'],
    outcome: 'ignored',
    explanation:
      'These places get the date of the import. Write dates like 2025-03-25 to keep them.',
  },
  ambiguous_date: {
    icon: 'calendar-question',
    noun: ['unclear date'],
    outcome: 'ignored',
    explanation:
      'A date like 01/02/2025 could be January or February, so these places get the date of the import. Write dates like 2025-02-01 to keep them.',
  },
  shortened_title: {
    icon: 'format-title',
    noun: ['title'],
    outcome: 'shortened',
    explanation: 'A title can be up to 80 characters.',
  },
  shortened_address: {
    icon: 'sign-direction',
    noun: ['address', 'addresses'],
    outcome: 'shortened',
    explanation: 'An address can be up to 300 characters.',
  },
  shortened_note: {
    icon: 'text',
    noun: ['note'],
    outcome: 'shortened',
    explanation: 'A note can be up to 1,000 characters.',
  },
  shortened_labels: {
    icon: 'label-outline',
    noun: ["place's labels", "places' labels"],
    outcome: 'shortened',
    explanation: 'A place can have up to 10 labels of 24 characters each.',
  },
  shortened_list: {
    icon: 'bookmark-outline',
    noun: ['list name or description', 'list names or descriptions'],
    outcome: 'shortened',
    explanation: "A list's name can be up to 60 characters, and its description up to 500.",
  },
  linked_photos: {
    icon: 'image-off-outline',
    noun: ["place's photos", "places' photos"],
    outcome: 'skipped',
    explanation: "Photos aren't imported. You can add them to each tag afterwards.",
  },
};

export function formatNoticeTitle(
  code: ImportNoticeCode,
  count: number,
  isPreview: boolean,
): string {
  const { noun, outcome } = NOTICE_DESCRIPTIONS[code];
  return `${formatQuantity(count, ...noun)} ${isPreview ? `will be ${outcome}` : outcome}`;
}

export function formatUnlocatedCount(count: number): string {
  return `${formatQuantity(count, 'place needs', 'places need')} a location`;
}
