import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { welcomeLinking } from "./addresses";
import { containerLook, stackLook } from "./navigationLook";
import { welcomeScreens } from "./welcomeScreens";

const Stack = createStackNavigator();

export default function WelcomeNavigator() {
  return (
    <NavigationContainer linking={welcomeLinking} {...containerLook}>
      <Stack.Navigator screenOptions={stackLook}>
        {welcomeScreens.map(({ name, title, component }) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
