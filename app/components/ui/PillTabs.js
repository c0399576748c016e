import { Gradient } from './Gradient';
import { Tap } from './Tap';
import { Text } from './Text';
import { View } from './View';

/** `tabs` are `{ value, title, count? }`. */
export function PillTabs({ tabs, value, onChange, className = '' }) {
  return (
    <View role="tablist" className={`flex-row flex-wrap gap-x-2 ${className}`}>
      {tabs.map((tab) => {
        const selected = tab.value === value;
        const Face = selected ? Gradient : View;
        return (
          <Tap
            key={tab.value}
            role="tab"
            aria-selected={selected}
            className="justify-center py-0.5"
            onPress={() => onChange(tab.value)}>
            <Face
              className={`min-h-11 justify-center rounded-[16px] ${selected ? 'px-4' : 'border border-line bg-card px-[15px]'}`}>
              <Text variant="smallStrong" tone={selected ? 'on-accent' : 'ink'}>
                {tab.count === undefined ? tab.title : `${tab.title} ${tab.count}`}
              </Text>
            </Face>
          </Tap>
        );
      })}
    </View>
  );
}
