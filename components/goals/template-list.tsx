import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useCategories } from '@/hooks/use-categories';
import { describeGoalSubject } from '@/lib/goals/goal-subjects';
import { GOAL_TEMPLATES, TEMPLATE_KEYS } from '@/lib/goals/goal-templates';

/** The empty state of the Goals tab. */
export function TemplateList(): ReactElement {
  const { t } = useTranslation('goals');
  const navigation = useNavigation();
  const catalog = useCategories();

  return (
    <ListGroup dividerInset={0}>
      <View style={styles.introduction}>
        <IconTile round icon="flag" hue="blue" size={56} />
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {t('empty.title')}
        </Text>
        <Text variant="small" tone="secondary" align="center">
          {t('empty.message')}
        </Text>
      </View>
      {TEMPLATE_KEYS.map((templateKey) => {
        const { icon, hue } = describeGoalSubject(GOAL_TEMPLATES[templateKey], catalog);
        return (
          <ListRow
            key={templateKey}
            leading={<IconTile icon={icon} hue={hue} />}
            title={t(`templates.${templateKey}.title`)}
            subtitle={t(`templates.${templateKey}.description`)}
            trailing={<Icon name="add-circle-outline" tone="accent" />}
            onPress={() => navigation.navigate('GoalForm', { templateKey })}
          />
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.xxs, padding: spacing.xl },
  title: { marginTop: spacing.xs },
});
