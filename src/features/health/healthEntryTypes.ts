import type { HealthEntryType } from '@domain/records';
import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants';

export const HEALTH_TYPE_DETAILS: Record<
  HealthEntryType,
  { label: string; pluralLabel: string; icon: IconName; tone: Tone }
> = {
  vaccine: { label: 'Vaccine', pluralLabel: 'Vaccines', icon: 'shield-checkmark-outline', tone: 'action' },
  medication: {
    label: 'Medication',
    pluralLabel: 'Medications',
    icon: 'bandage-outline',
    tone: 'medication',
  },
  treatment: { label: 'Treatment', pluralLabel: 'Treatments', icon: 'water-outline', tone: 'warning' },
  vetVisit: { label: 'Vet visit', pluralLabel: 'Vet visits', icon: 'medkit-outline', tone: 'success' },
  weight: { label: 'Weight', pluralLabel: 'Weights', icon: 'scale-outline', tone: 'action' },
};
