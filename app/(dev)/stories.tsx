export { Storybook as default } from '@src/components/kit/stories/storybook'
