import '../../locales';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createContext, Profiler, useContext, useState } from 'react';
import { Modal, Platform, Text, TextInput } from 'react-native';
import { Presentation } from '../../contexts/presentation';
import { TextField } from '../forms/TextField';
import { OverlayHost } from './Overlay';
import { Sheet } from './Sheet';

const wrapper = ({ children }) => (
  <Presentation>
    <OverlayHost>{children}</OverlayHost>
  </Presentation>
);
const Open = ({ title, children = undefined }) => (
  <Sheet visible title={title} onClose={() => {}}>
    {children}
  </Sheet>
);
const titles = () =>
  screen
    .queryAllByRole('heading', { includeHiddenElements: true })
    .map(heading => heading.props.children)
    .flat();

test('a sheet can replace another or hold one, and iOS presents no view controller for any', () => {
  render(<Open key="sort" title="Sort" />, { wrapper });
  screen.rerender(
    <Open key="city" title="City">
      <Open title="District" />
    </Open>
  );
  expect(titles()).toEqual(['City', 'District']);
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 2);

  screen.rerender(<Text />);
  expect(titles()).toEqual([]);
});

test('a sheet’s content has its owner’s contexts', () => {
  const Owner = createContext('nobody');
  const Name = () => <Text>{useContext(Owner)}</Text>;
  const ownedBy = name => (
    <Owner value={name}>
      <Open title="Sheet">
        <Name />
      </Open>
    </Owner>
  );
  render(ownedBy('first'), { wrapper });
  screen.rerender(ownedBy('second'));
  expect(screen.getByText('second')).toBeOnTheScreen();
});

test('a field in a sheet never goes back to the text before a key, and ends on what its owner decides', () => {
  const values = [];
  let isTyping = false;
  const noteValue = () => isTyping && values.push(screen.UNSAFE_getByType(TextInput).props.value);
  function Form() {
    const [note, setNote] = useState('A');
    return (
      <Open title="Sheet">
        <Profiler id="field" onRender={noteValue}>
          <TextField label="Note" value={note} onChangeText={text => setNote(text.toUpperCase())} />
        </Profiler>
      </Open>
    );
  }
  render(<Form />, { wrapper });
  isTyping = true;
  fireEvent.changeText(screen.getByLabelText('Note'), 'Ab');
  isTyping = false;
  expect(values).not.toContain('A');
  expect(values.at(-1)).toBe('AB');
});
