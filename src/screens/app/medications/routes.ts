import { AddMedicationScreen } from './AddMedication.screen';
import { DrugSearchScreen } from './DrugSearch.screen';
import { EditMedicationScreen } from './EditMedication.screen';
import { MedicationDetailScreen } from './MedicationDetail.screen';
import { RestartMedicationScreen } from './RestartMedication.screen';

export const medicationRoutes = {
  DrugSearch: DrugSearchScreen,
  AddMedication: AddMedicationScreen,
  MedicationDetail: MedicationDetailScreen,
  EditMedication: EditMedicationScreen,
  RestartMedication: RestartMedicationScreen,
};
