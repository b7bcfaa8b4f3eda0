import '../../locales';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createContext, Profiler, useContext, useState } from 'react';
import { Modal, Platform, Text, TextInput } from 'react-native';
import { Presentation } from '../../contexts/presentation';
import { WHOLE_PICTURE } from '../../domain/media/photoGeometry';
import { CropView } from '../../screens/listings/selling/photos/CropView';
import { TextField } from '../forms/TextField';
import { OverlayHost } from './Overlay';
import { Sheet } from './Sheet';

jest.mock('../../screens/listings/selling/photos/DraftPicture', () => ({ DraftPicture: () => null }));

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

test('a sheet does not scroll while the crop frame is dragged', () => {
  const crop = <CropView photo={{ width: 400, height: 300 }} frame={WHOLE_PICTURE} onChange={() => {}} />;
  render(<Open title="Crop">{crop}</Open>, { wrapper });
  const corner = screen.getByTestId('crop-left-top', { includeHiddenElements: true });
  const scrolls = () => screen.getByTestId('sheet-body').props.scrollEnabled;

  // On Android it is this answer that holds the scroll view back.
  act(() => expect(corner.props.onResponderGrant({ nativeEvent: { pageX: 0, pageY: 0 } })).toBe(true));
  expect(scrolls()).toBe(Platform.OS === 'android');
  act(() => corner.props.onResponderRelease());
  expect(scrolls()).toBe(true);
});
