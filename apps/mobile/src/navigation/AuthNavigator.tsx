import { createNativeStackNavigator, type NativeStackScreenProps } from "@react-navigation/native-stack";

import { SignInScreen } from "../components/auth/SignInScreen";
import { SignUpScreen } from "../components/auth/SignUpScreen";
import { useStackOptions } from "./useStackOptions";

type AuthRoutes = { SignIn: undefined; SignUp: { email: string } };

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<AuthRoutes, Name>;

const AuthStack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator() {
  return (
    <AuthStack.Navigator screenOptions={{ ...useStackOptions(), headerShown: false }}>
      <AuthStack.Screen name="SignIn" component={SignInScreen} />
      <AuthStack.Screen name="SignUp" component={SignUpScreen} />
    </AuthStack.Navigator>
  );
}
