import { View } from 'react-native';

import type { SignInAccessoryProps } from '../../src/App';
import { Avatar, ListRow, RowGroup, Text } from '../../src/components';
import testLogins from '../testLogins.json';

export function TestLogins({ signIn }: SignInAccessoryProps) {
  return (
    <View className="gap-2">
      <Text variant="label">Test logins</Text>
      <RowGroup>
        {testLogins.map(({ name, role, email, password }) => (
          <ListRow
            key={email}
            title={name}
            subtitle={role}
            leading={<Avatar name={name} />}
            accessibilityLabel={`Continue as ${name}`}
            onPress={() => signIn(email, password)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
