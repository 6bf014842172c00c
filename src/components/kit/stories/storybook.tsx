import { start, type Preview } from '@storybook/react-native'

import { Page } from '../page'

const FILES = /\.stories\.tsx$/

const preview: Preview = {
  decorators: [
    (Story, { parameters }) =>
      parameters.isPage ? (
        <Story />
      ) : (
        <Page>
          <Story />
        </Page>
      ),
  ],
}

// Nothing is remembered: the app's storage holds only its own records.
const storage = { getItem: async () => null, setItem: async () => {} }

export const Storybook = start({
  annotations: [preview],
  storyEntries: [
    {
      titlePrefix: '',
      directory: './src/components/kit/stories',
      files: '*.stories.tsx',
      importPathMatcher: FILES,
      req: require.context('.', false, /\.stories\.tsx$/),
    },
  ],
}).getStorybookUI({ storage, shouldPersistSelection: false })
