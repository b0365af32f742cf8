import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import { findGearModel } from '../../catalog/gearCatalog';
import { getGearName } from '../../domain/gear/gear';
import type { GearFormValues } from '../../domain/gear/gearForms';
import { MIN_TOUCH_SIZE, radius } from '../../styles/metrics';
import { Card } from '../common/Card';
import { ItemCard } from '../common/ItemCard';
import { ListRow } from '../common/ListRow';
import { GearCover } from '../covers/GearCover';

/** Shows the form's catalog model, and opens the model picker. */
export function ModelField({ isTypeFixed }: { isTypeFixed: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const type = useWatch<GearFormValues, 'type'>({ name: 'type' });
  const { field } = useController<GearFormValues, 'modelId'>({ name: 'modelId' });
  const model = field.value === null ? undefined : findGearModel(field.value);
  const openPicker = (): void => navigation.navigate('GearModelPicker', { type, isTypeFixed });

  if (!model) {
    return (
      <Card>
        <ListRow
          icon="book-search-outline"
          title={t('gear.form.chooseModel')}
          description={t('gear.form.chooseModelHint')}
          onPress={openPicker}
        />
      </Card>
    );
  }

  return (
    <ItemCard
      cover={<GearCover gear={{ ...model, modelId: model.id }} size={64} />}
      title={getGearName(model)}
      subtitle={t('gear.form.catalogModel')}
      onPress={openPicker}
      action={
        <IconButton
          icon="close"
          size={22}
          accessibilityLabel={t('gear.form.removeModel')}
          onPress={() => field.onChange(null)}
          style={styles.removeButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  removeButton: {
    margin: 0,
    borderRadius: radius.pill,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
});
