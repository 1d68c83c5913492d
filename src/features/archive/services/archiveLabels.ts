import type { DateString } from '@domain/dates';
import type { ArchivePeriod, ArchiveReason, GroupType } from '@domain/records';
import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants';
import { formatDate } from '@/utils/dateFormat';

type ReasonDetails = { label: string; icon: IconName; tone: Tone };

export const REASON_DETAILS: Record<ArchiveReason, ReasonDetails> = {
  adopted: { label: 'Adopted', icon: 'home-outline', tone: 'warning' },
  rehomed: { label: 'Rehomed', icon: 'home-outline', tone: 'warning' },
  sold: { label: 'Sold', icon: 'pricetag-outline', tone: 'warning' },
  transferred: { label: 'Transferred', icon: 'swap-horizontal-outline', tone: 'warning' },
  died: { label: 'Died', icon: 'leaf-outline', tone: 'neutral' },
  lost: { label: 'Lost', icon: 'help-outline', tone: 'neutral' },
  other: { label: 'Other', icon: 'archive-outline', tone: 'warning' },
};

/** The likeliest reasons come first. */
export const REASONS_BY_GROUP_TYPE: Record<GroupType, ArchiveReason[]> = {
  household: ['rehomed', 'died', 'lost', 'adopted', 'sold', 'transferred', 'other'],
  farm: ['sold', 'transferred', 'died', 'lost', 'rehomed', 'adopted', 'other'],
  rescue: ['adopted', 'rehomed', 'transferred', 'died', 'lost', 'sold', 'other'],
};

/** A period without a specific reason is labelled "Archived". */
export function getPeriodDetails({ reason }: Pick<ArchivePeriod, 'reason'>): ReasonDetails {
  return reason && reason !== 'other'
    ? REASON_DETAILS[reason]
    : { ...REASON_DETAILS.other, label: 'Archived' };
}

/** "Adopted 13 Jan" */
export function describePeriod(period: ArchivePeriod, today: DateString): string {
  return `${getPeriodDetails(period).label} ${formatDate(period.startDate, today)}`;
}
