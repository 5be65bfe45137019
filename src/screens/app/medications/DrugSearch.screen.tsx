import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Drug } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { SearchInput } from '@/components/SearchInput';
import { convertDrugToMedication, findDoseUnit } from '@/domain/drugs';
import { normalizeText } from '@/domain/text';
import { useCatalogueSearch } from '@/hooks/useCatalogueSearch';
import { StackLayout } from '@/layouts/Stack.layout';
import { fetchDrugs } from '@/services/drug.service';
import { DrugResults } from './components/DrugResults';

export function DrugSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const search = useCatalogueSearch(text, fetchDrugs);
  const typedName = normalizeText(text);
  const isTypingOnlyOption =
    search.status === 'offline' || (search.status === 'loaded' && search.items.length === 0);

  function selectDrug(drug: Drug): void {
    navigation.navigate('AddMedication', {
      medication: convertDrugToMedication(drug),
      unit: findDoseUnit(drug),
    });
  }

  function selectTypedName(): void {
    navigation.navigate('AddMedication', {
      medication: { name: typedName, brandName: null, drugCode: null },
      unit: 'tablet',
    });
  }

  return (
    <StackLayout
      title={t('medications.add')}
      exit="close"
      toolbar={
        <SearchInput
          autoFocus
          label={t('medications.search.label')}
          value={text}
          onChange={setText}
        />
      }
      footer={
        typedName !== '' && (
          <Button
            variant={isTypingOnlyOption ? 'primary' : 'secondary'}
            label={t('medications.search.useName')}
            onPress={selectTypedName}
          />
        )
      }
    >
      <DrugResults search={search} onSelect={selectDrug} />
    </StackLayout>
  );
}
