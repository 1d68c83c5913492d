import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Membership } from '@domain/records';
import { CardList } from '@/components/common/Card';
import { SectionTitle } from '@/components/common/SectionTitle';

import { ApplicantRow } from './ApplicantRow';

export function ApplicantList({ title, applicants }: { title: string; applicants: Membership[] }): ReactNode {
  if (applicants.length === 0) return null;
  return (
    <View>
      <SectionTitle title={`${title} · ${applicants.length}`} />
      <CardList>
        {applicants.map((applicant) => (
          <ApplicantRow key={applicant.id} applicant={applicant} />
        ))}
      </CardList>
    </View>
  );
}
