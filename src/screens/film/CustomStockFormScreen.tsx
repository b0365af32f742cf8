import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppBar } from '../../components/common/AppBar';
import { AppButton } from '../../components/common/AppButton';
import { Columns } from '../../components/common/Columns';
import { Screen } from '../../components/common/Screen';
import { FilmCover } from '../../components/covers/FilmCover';
import { ChipField } from '../../components/forms/ChipField';
import { TextField } from '../../components/forms/TextField';
import { isoTextSchema } from '../../domain/fieldSchemas';
import type { CustomStockFormValues } from '../../domain/stocks/customStock';
import { FILM_KINDS } from '../../domain/stocks/filmKind';
import { useCustomStockForm } from '../../hooks/film/useCustomStockForm';
import type { StackScreenProps } from '../../navigation/types';

function CoverPreview(): ReactNode {
  const { t } = useTranslation();
  const { brand = '', model, iso } = useWatch<CustomStockFormValues>();
  const stock = {
    brand,
    model: model || t('tabs.Film'),
    iso: isoTextSchema.safeParse(iso).data ?? null,
    coverAsset: null,
  };
  return (
    <View style={styles.preview}>
      <FilmCover stock={stock} size={104} />
    </View>
  );
}

export function CustomStockFormScreen(props: StackScreenProps<'CustomStockForm'>): ReactNode {
  const { t } = useTranslation();
  const { form, submitForm, isSaving } = useCustomStockForm(props);
  const isEditing = props.route.params?.stockId !== undefined;

  return (
    <FormProvider {...form}>
      <Screen
        isScrollable
        header={<AppBar title={t(isEditing ? 'film.custom.editTitle' : 'film.custom.title')} />}
        footer={
          <AppButton
            label={t(isEditing ? 'common.save' : 'film.custom.saveAndContinue')}
            isLoading={isSaving}
            onPress={submitForm}
          />
        }
      >
        <CoverPreview />
        <TextField name="model" label={t('film.fields.name')} autoCapitalize="words" />
        <Columns>
          <TextField name="brand" label={t('film.fields.brand')} autoCapitalize="words" />
          <TextField name="iso" label="ISO" inputMode="numeric" />
        </Columns>
        <ChipField
          name="kind"
          label={t('film.fields.type')}
          options={FILM_KINDS.map((value) => ({ value, label: t(`filmKinds.${value}`) }))}
        />
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
});
