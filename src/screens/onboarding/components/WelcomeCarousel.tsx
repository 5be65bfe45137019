import { cn } from 'heroui-native/utils';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/Text';
import { MealIllustration } from './MealIllustration';
import { ReportIllustration } from './ReportIllustration';
import { TrendIllustration } from './TrendIllustration';

const SLIDES = [
  { name: 'trend', Illustration: TrendIllustration },
  { name: 'meal', Illustration: MealIllustration },
  { name: 'report', Illustration: ReportIllustration },
] as const;

/** The height of the rest of Welcome with one error line, so that the sign-in button shows. */
const RESERVED_HEIGHT = 524;
const MIN_ILLUSTRATION_SIZE = 220;
const HORIZONTAL_MARGIN = 20;

export function WelcomeCarousel(): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);
  const size = Math.min(
    width - 2 * HORIZONTAL_MARGIN,
    Math.max(height - RESERVED_HEIGHT, MIN_ILLUSTRATION_SIZE),
  );

  function showNextSlide(): void {
    scrollRef.current?.scrollTo({ x: ((slideIndex + 1) % SLIDES.length) * width });
  }

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setSlideIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {SLIDES.map(({ name, Illustration }) => (
          <View key={name} className="items-center gap-10 px-5" style={{ width }}>
            <View aria-hidden style={{ width: size, height: size }}>
              <Illustration />
            </View>
            <Text variant="title" className="text-center">
              {t(`onboarding.slides.${name}`)}
            </Text>
          </View>
        ))}
      </ScrollView>
      <Pressable
        role="button"
        aria-label={t('onboarding.slidePosition', {
          position: slideIndex + 1,
          count: SLIDES.length,
        })}
        onPress={showNextSlide}
        className="absolute h-12 flex-row items-center gap-2 self-center px-6"
        style={{ top: size - 2 }}
      >
        {SLIDES.map(({ name }, index) => (
          <View
            key={name}
            className={cn(
              'h-2.5 rounded-full',
              index === slideIndex ? 'w-6 bg-accent' : 'w-2.5 bg-muted/30',
            )}
          />
        ))}
      </Pressable>
    </View>
  );
}
