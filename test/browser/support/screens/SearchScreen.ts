import { Screen } from './View';

export class SearchScreen extends Screen {
  readonly field = this.root.getByRole('textbox', { name: 'Resort, village or town' });
  readonly results = this.root.getByTestId('search-result');
}
