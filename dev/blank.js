// The benchmark's yardstick: two empty screens on the app's navigator.
import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {AppRegistry, Pressable, Text} from 'react-native';

const Stack = createStackNavigator();

const First = ({navigation}) => (
  <Pressable onPress={() => navigation.navigate('Second')} testID="first">
    <Text>First</Text>
  </Pressable>
);

const Second = () => <Text testID="second">Second</Text>;

const Blank = () => (
  <NavigationContainer>
    <Stack.Navigator>
      <Stack.Screen component={First} name="First" />
      <Stack.Screen component={Second} name="Second" />
    </Stack.Navigator>
  </NavigationContainer>
);

AppRegistry.registerComponent('Blank', () => Blank);
AppRegistry.runApplication('Blank', {rootTag: document.getElementById('root')});
