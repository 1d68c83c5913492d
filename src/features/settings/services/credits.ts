import type { IconName } from '@/components/common/Icon';

type Credit = { name: string; copyright: string; licence?: string; icon?: IconName };

/** A credit without `licence` is under the MIT License. */
export const CREDIT_SECTIONS: { title: string; credits: Credit[] }[] = [
  {
    title: 'Artwork and type',
    credits: [
      { name: 'Fluent Emoji', copyright: 'Microsoft Corporation', icon: 'paw-outline' },
      {
        name: 'Noto Sans',
        copyright: '2022 The Noto Project Authors',
        licence: 'SIL Open Font License 1.1 (openfontlicense.org)',
        icon: 'text-outline',
      },
      { name: 'Ionicons', copyright: '2015-present Ionic', icon: 'shapes-outline' },
    ],
  },
  {
    title: 'Libraries',
    credits: [
      { name: 'React and React Native', copyright: 'Meta Platforms, Inc. and affiliates' },
      { name: 'Expo', copyright: '2015-present 650 Industries, Inc.' },
      { name: 'React Navigation', copyright: '2017 React Navigation Contributors' },
      { name: 'TanStack Query', copyright: '2021-present Tanner Linsley' },
      { name: 'FlashList', copyright: '2022-present Shopify Inc.' },
      { name: 'Reanimated, Gesture Handler and Screens', copyright: '2016, 2018 Software Mansion' },
      { name: 'Async Storage and Picker', copyright: '2015-present Facebook, Inc.' },
      { name: 'DateTimePicker', copyright: '2019 React Native Community' },
      { name: 'Keyboard Controller', copyright: '2021 Kiryl Ziusko' },
      { name: 'Safe Area Context', copyright: '2019 Th3rd Wave' },
      { name: 'React Native SVG', copyright: '2015-2016 Horcrux' },
      { name: 'Vector Icons', copyright: '2015 Joel Arvidsson' },
      { name: 'React Hook Form', copyright: '2019-present Beier (Bill) Luo' },
      { name: 'Zod', copyright: '2025 Colin McDonnell' },
      { name: 'Day.js', copyright: '2018-present iamkun' },
      { name: 'openapi-fetch', copyright: '2023 Drew Powers' },
    ],
  },
];

export const MIT_LICENCE_PARAGRAPHS = [
  'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
  'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
  'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
];
