// In a browser, React Navigation's own navigators only show one screen and hide the others, yet
// they load and measure headers and animations. These put plain elements on the same routers.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState } from 'react';
import { View } from '../components/ui/View';

// Not `display: none`, under which a list measures its rows as empty and loses its place.
const PUT_AWAY = 'invisible [content-visibility:hidden]';

const isSheet = ({ options }) => Boolean(options.presentation);

function Scene({ descriptor, isShown, isFocused }) {
  const look = `${isShown ? '' : PUT_AWAY} ${isSheet(descriptor) ? '' : 'bg-page'}`;
  return (
    <View aria-hidden={!isFocused} className={`absolute inset-0 ${look}`}>
      {descriptor.render()}
    </View>
  );
}

function Stack(props) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  const topPage = state.routes.findLastIndex(({ key }) => !isSheet(descriptors[key]));
  return render(
    <View className="flex-1">
      {state.routes.map(({ key }, index) => (
        <Scene
          key={key}
          descriptor={descriptors[key]}
          isShown={index >= topPage}
          isFocused={index === state.index}
        />
      ))}
    </View>
  );
}

function Tabs({ tabBar, ...props }) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  const current = state.routes[state.index].key;
  const [visited, setVisited] = useState([current]);
  if (!visited.includes(current)) setVisited([...visited, current]);
  return render(
    <>
      <View className="flex-1 overflow-hidden">
        {state.routes
          .filter(({ key }) => visited.includes(key))
          .map(({ key }) => (
            <Scene
              key={key}
              descriptor={descriptors[key]}
              isShown={key === current}
              isFocused={key === current}
            />
          ))}
      </View>
      {tabBar({ state, navigation })}
    </>
  );
}

export const createStack = createNavigatorFactory(Stack);
export const createTabs = createNavigatorFactory(Tabs);
