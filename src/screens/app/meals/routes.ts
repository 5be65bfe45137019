import { AddDishScreen } from './AddDish.screen';
import { AddMealScreen } from './AddMeal.screen';
import { EditMealScreen } from './EditMeal.screen';
import { MealCameraScreen } from './MealCamera.screen';
import { MealDetailScreen } from './MealDetail.screen';
import { MealDraftScreen } from './MealDraft.screen';

export const mealRoutes = {
  AddMeal: AddMealScreen,
  MealCamera: MealCameraScreen,
  MealDraft: MealDraftScreen,
  EditMeal: EditMealScreen,
  AddDish: AddDishScreen,
  MealDetail: MealDetailScreen,
};
