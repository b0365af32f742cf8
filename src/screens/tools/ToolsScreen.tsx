import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppBar } from '../../components/common/AppBar';
import { CardList } from '../../components/common/CardList';
import { Columns } from '../../components/common/Columns';
import { Screen } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { MeterRollCard } from '../../components/tools/MeterRollCard';
import { TOOL_NAMES, ToolTile } from '../../components/tools/ToolTile';
import { usePreference } from '../../hooks/usePreference';
import { useAppSelector } from '../../store/hooks';
import { selectMeterRolls } from '../../store/meterSelectors';
import { spacing } from '../../styles/metrics';

export function ToolsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const loadedRolls = useAppSelector(selectMeterRolls);
  const [isFieldOfViewUnavailable] = usePreference('isFieldOfViewUnavailable');
  const tools = TOOL_NAMES.filter((tool) => tool !== 'Rangefinder' || !isFieldOfViewUnavailable);

  return (
    <Screen header={<AppBar leading="none" title={t('tabs.Tools')} />}>
      <CardList
        items={loadedRolls}
        getKey={(roll) => roll.id}
        renderItem={(roll) => <MeterRollCard roll={roll} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <Columns>
              {tools.map((tool) => (
                <ToolTile key={tool} tool={tool} onPress={() => navigation.navigate(tool)} />
              ))}
            </Columns>
            {loadedRolls.length > 0 && <SectionLabel label={t('tools.loadedRolls')} />}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.xs, gap: spacing.md },
});
