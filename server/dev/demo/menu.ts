import type { RecordData } from '../../src/schemas/sync.schema.js';

export type MealSlot = RecordData<'meal'>['slot'];

type DishValues = [
  portion: string,
  grams: number,
  saltG: number,
  potassiumMg: number,
  proteinG: number,
  fatG: number,
  carbG: number,
];

/** Plausible values for sample data. They are not a nutrition reference. */
export const DISHES = {
  'Oatmeal with milk': ['1 bowl', 240, 0.4, 330, 10, 7, 34],
  Blueberries: ['1/2 cup', 75, 0, 60, 1, 0, 11],
  Coffee: ['1 cup', 240, 0, 120, 0, 0, 0],
  'Green tea': ['1 cup', 240, 0, 20, 0, 0, 0],
  'Avocado toast': ['2 slices', 150, 0.9, 480, 9, 14, 34],
  'Fried eggs': ['2 eggs', 100, 0.9, 140, 13, 14, 1],
  Bacon: ['2 slices', 20, 0.9, 100, 7, 7, 0],
  'Whole wheat toast': ['1 slice', 32, 0.4, 80, 4, 1, 14],
  Pancakes: ['3 pancakes', 150, 1.7, 200, 9, 10, 52],
  Strawberries: ['1 cup', 150, 0, 230, 1, 0, 12],
  'Bagel with cream cheese': ['1 bagel', 135, 1.4, 150, 13, 12, 57],
  'Chicken salad': ['1 bowl', 280, 1.3, 680, 27, 14, 12],
  'Bread roll': ['1 roll', 40, 0.5, 50, 4, 2, 20],
  'Falafel pita': ['1 pita', 220, 1.9, 560, 15, 17, 56],
  'Cucumber salad': ['1 small bowl', 120, 0.3, 180, 1, 4, 5],
  'Lentil soup': ['1 bowl', 300, 1.4, 620, 14, 4, 36],
  'Ramen bowl': ['1 bowl', 520, 3.2, 460, 22, 17, 64],
  Dumplings: ['3 pieces', 75, 0.8, 130, 6, 6, 17],
  'Ham and cheese sandwich': ['1 sandwich', 170, 2.9, 340, 22, 16, 33],
  Cheeseburger: ['1 burger', 190, 2.4, 390, 27, 25, 36],
  'French fries': ['1 small serving', 80, 0.6, 440, 3, 12, 31],
  'Roast chicken': ['1 leg', 150, 1.2, 370, 36, 14, 0],
  'Roast potatoes': ['1 cup', 160, 0.6, 700, 4, 6, 32],
  'Steamed broccoli': ['1 cup', 150, 0.2, 440, 4, 1, 10],
  'Garlic shrimp': ['8 shrimp', 120, 1.6, 260, 24, 8, 2],
  'Steamed rice': ['1 cup', 160, 0, 55, 4, 0, 45],
  'Vegetable stew': ['1 bowl', 350, 1.5, 890, 9, 7, 40],
  'Spaghetti with tomato sauce': ['1 plate', 320, 2.1, 610, 14, 8, 72],
  'Side salad': ['1 small bowl', 100, 0.3, 220, 1, 5, 5],
  'Chicken curry with rice': ['1 plate', 420, 2.8, 720, 28, 18, 66],
  Naan: ['1/2 piece', 45, 0.5, 55, 4, 3, 22],
  'Salmon sushi': ['8 pieces', 260, 1.9, 380, 20, 7, 62],
  'Soy sauce': ['2 teaspoons', 11, 1.5, 45, 1, 0, 1],
  'Pepperoni pizza': ['2 slices', 210, 3.5, 400, 24, 25, 66],
  Apple: ['1 medium', 180, 0, 190, 0, 0, 25],
  Banana: ['1 medium', 120, 0, 420, 1, 0, 27],
  'Plain yogurt': ['1 small cup', 150, 0.2, 280, 7, 3, 9],
  'Oat cookies': ['2 cookies', 30, 0.3, 45, 2, 6, 20],
  Pretzels: ['1 handful', 28, 0.9, 60, 3, 1, 22],
  Cheddar: ['1 slice', 20, 0.3, 15, 5, 7, 0],
} satisfies Record<string, DishValues>;

export type DishName = keyof typeof DISHES;

export interface MenuItem {
  dishNames: DishName[];
  iconNames: [center: string, left: string, right: string];
  /** Hue of the illustration's background, in degrees. */
  hue: number;
}

export const MENU: Record<MealSlot, { lowSalt: MenuItem[]; highSalt: MenuItem[] }> = {
  breakfast: {
    lowSalt: [
      {
        dishNames: ['Oatmeal with milk', 'Blueberries', 'Coffee'],
        iconNames: ['blueberries', 'glass-of-milk', 'hot-beverage'],
        hue: 35,
      },
      {
        dishNames: ['Avocado toast', 'Green tea'],
        iconNames: ['avocado', 'bread', 'teacup-without-handle'],
        hue: 95,
      },
    ],
    highSalt: [
      {
        dishNames: ['Fried eggs', 'Bacon', 'Whole wheat toast'],
        iconNames: ['cooking', 'bacon', 'bread'],
        hue: 200,
      },
      {
        dishNames: ['Pancakes', 'Strawberries', 'Coffee'],
        iconNames: ['pancakes', 'strawberry', 'hot-beverage'],
        hue: 345,
      },
      {
        dishNames: ['Bagel with cream cheese', 'Blueberries', 'Coffee'],
        iconNames: ['bagel', 'blueberries', 'hot-beverage'],
        hue: 175,
      },
    ],
  },
  lunch: {
    lowSalt: [
      {
        dishNames: ['Chicken salad', 'Bread roll'],
        iconNames: ['green-salad', 'tomato', 'baguette-bread'],
        hue: 150,
      },
      {
        dishNames: ['Falafel pita', 'Cucumber salad'],
        iconNames: ['stuffed-flatbread', 'falafel', 'cucumber'],
        hue: 190,
      },
      {
        dishNames: ['Lentil soup', 'Bread roll'],
        iconNames: ['pot-of-food', 'beans', 'baguette-bread'],
        hue: 80,
      },
    ],
    highSalt: [
      {
        dishNames: ['Ramen bowl', 'Dumplings', 'Green tea'],
        iconNames: ['steaming-bowl', 'dumpling', 'teacup-without-handle'],
        hue: 12,
      },
      {
        dishNames: ['Ham and cheese sandwich', 'Apple'],
        iconNames: ['sandwich', 'cheese-wedge', 'red-apple'],
        hue: 205,
      },
      {
        dishNames: ['Cheeseburger', 'French fries'],
        iconNames: ['hamburger', 'french-fries', 'tomato'],
        hue: 170,
      },
    ],
  },
  dinner: {
    lowSalt: [
      {
        dishNames: ['Roast chicken', 'Roast potatoes', 'Steamed broccoli'],
        iconNames: ['poultry-leg', 'potato', 'broccoli'],
        hue: 45,
      },
      {
        dishNames: ['Garlic shrimp', 'Steamed rice', 'Steamed broccoli'],
        iconNames: ['shallow-pan-of-food', 'cooked-rice', 'broccoli'],
        hue: 195,
      },
      {
        dishNames: ['Vegetable stew', 'Bread roll'],
        iconNames: ['pot-of-food', 'carrot', 'bell-pepper'],
        hue: 30,
      },
      {
        dishNames: ['Spaghetti with tomato sauce', 'Side salad'],
        iconNames: ['spaghetti', 'tomato', 'green-salad'],
        hue: 215,
      },
    ],
    highSalt: [
      {
        dishNames: ['Chicken curry with rice', 'Naan'],
        iconNames: ['curry-rice', 'flatbread', 'hot-pepper'],
        hue: 160,
      },
      {
        dishNames: ['Salmon sushi', 'Soy sauce', 'Green tea'],
        iconNames: ['sushi', 'chopsticks', 'teacup-without-handle'],
        hue: 185,
      },
      {
        dishNames: ['Pepperoni pizza', 'Side salad'],
        iconNames: ['pizza', 'tomato', 'green-salad'],
        hue: 255,
      },
    ],
  },
  snack: {
    lowSalt: [
      {
        dishNames: ['Banana', 'Plain yogurt', 'Strawberries'],
        iconNames: ['banana', 'glass-of-milk', 'strawberry'],
        hue: 265,
      },
      {
        dishNames: ['Oat cookies', 'Apple', 'Green tea'],
        iconNames: ['cookie', 'red-apple', 'teacup-without-handle'],
        hue: 130,
      },
    ],
    highSalt: [
      {
        dishNames: ['Pretzels', 'Cheddar', 'Apple'],
        iconNames: ['pretzel', 'cheese-wedge', 'green-apple'],
        hue: 220,
      },
    ],
  },
};
