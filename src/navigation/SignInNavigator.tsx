import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { CodeScreen } from '../screens/entry/CodeScreen';
import { SignInScreen } from '../screens/entry/SignInScreen';
import { createQueryClient } from '../services/cache/queryCache';
import { NavigationRoot } from './NavigationRoot';
import type { SignInStackParams } from './routes';

const Stack = createNativeStackNavigator<SignInStackParams>();

export function SignInNavigator() {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <NavigationRoot>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </Stack.Navigator>
      </NavigationRoot>
    </QueryClientProvider>
  );
}
