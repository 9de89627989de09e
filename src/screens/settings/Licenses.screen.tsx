import { Card } from 'heroui-native/card';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import licenses from '@/assets/licenses.json';
import { CardSeparator } from '@/components/list/VirtualRow';
import { Caption, Text, Title } from '@/components/Text';
import { ScreenLayout } from '@/layouts/Screen.layout';
import { useContentStyle } from '@/layouts/useContentStyle';

/** Lets package names and URLs wrap at their separators instead of inside a word. */
function addBreakOpportunities(text: string): string {
  return text.replace(/[/.-](?=\w)/g, '$&\u200b');
}

export function LicensesScreen() {
  const { t } = useTranslation();
  const contentStyle = useContentStyle({ hasFooter: false });

  return (
    <ScreenLayout title={t('about.licenses')} isScrollable={false}>
      <FlatList
        data={licenses}
        keyExtractor={({ packageNames }) => packageNames.join()}
        contentContainerStyle={contentStyle}
        ItemSeparatorComponent={CardSeparator}
        initialNumToRender={2}
        tabIndex={0}
        renderItem={({ item: { licenseName, packageNames, copyrights, terms } }) => (
          <Card className="gap-3">
            <Title>{licenseName}</Title>
            <Text className="text-xs">{addBreakOpportunities(packageNames.join(', '))}</Text>
            <Caption className="text-xs">
              {addBreakOpportunities([...copyrights, '', terms].join('\n').trim())}
            </Caption>
          </Card>
        )}
      />
    </ScreenLayout>
  );
}
