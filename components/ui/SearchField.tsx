import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import type { TextBoxProps } from './TextBox';
import { TextField } from './TextField';

export function SearchField(props: TextBoxProps & { value: string; onChangeText(text: string): void }): ReactElement {
  return (
    <TextField
      hideLabel
      role="searchbox"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon name="magnify" color="soft" />}
      after={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear"
            color="faint"
            size={18}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
