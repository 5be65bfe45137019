import { WeightHistoryScreen } from '../weight/WeightHistory.screen';
import { MeasuringGuideScreen } from './MeasuringGuide.screen';
import { NotebookScreen } from './Notebook.screen';
import { NotebookDayScreen } from './NotebookDay.screen';
import { ReadingScreen } from './Reading.screen';

export const bloodPressureRoutes = {
  Reading: ReadingScreen,
  Notebook: NotebookScreen,
  NotebookDay: NotebookDayScreen,
  MeasuringGuide: MeasuringGuideScreen,
  WeightHistory: WeightHistoryScreen,
};
