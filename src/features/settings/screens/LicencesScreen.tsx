import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { StyledText } from '@/components/common/StyledText';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';

import { SettingsSection } from '../components/SettingsSection';
import { CREDIT_SECTIONS, MIT_LICENCE_PARAGRAPHS } from '../services/credits';

export function LicencesScreen(): ReactNode {
  return (
    <ScreenFrame header={<StackHeader title="Licences" />} isScrollable>
      <Card tone="cream">
        <StyledText variant="bodyMedium">
          Tendfold is built with open-source work. Thank you to everyone who made it.
        </StyledText>
      </Card>
      {CREDIT_SECTIONS.map(({ title, credits }) => (
        <SettingsSection key={title} title={title}>
          {credits.map(({ name, copyright, licence = 'MIT License', icon }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={`© ${copyright}\n${licence}`}
              leading={icon && <IconCircle icon={icon} />}
            />
          ))}
        </SettingsSection>
      ))}
      <View>
        <SectionTitle title="MIT License" />
        <Card>
          {MIT_LICENCE_PARAGRAPHS.map((paragraph) => (
            <StyledText key={paragraph} variant="detail" color="textSecondary">
              {paragraph}
            </StyledText>
          ))}
        </Card>
      </View>
    </ScreenFrame>
  );
}
