import {
  type Dispatch,
  type SetStateAction,
  startTransition,
  useState,
} from 'react'
import { ScrollView, View } from 'react-native'

import { Chips } from '@src/components/kit/chips'
import { ChoiceSheet } from '@src/components/kit/choice-sheet'
import { IconButton } from '@src/components/kit/icon-button'
import { SearchField } from '@src/components/kit/search-field'
import type { Order } from '@src/lib/wallet/search'

const ORDER_OPTIONS: { value: Order; label: string }[] = [
  { value: 'newest', label: 'Newest first' },
  { value: 'oldest', label: 'Oldest first' },
  { value: 'largest', label: 'Largest first' },
  { value: 'smallest', label: 'Smallest first' },
]

export interface ListQuery<Filter> {
  search: string
  filter: Filter
  order: Order
}

export const WHOLE_LIST = {
  search: '',
  filter: 'all',
  order: 'newest',
} as const

interface ListControlsProps<Filter> {
  searchLabel: string
  filters: { value: Filter; label: string }[]
  query: ListQuery<Filter>
  onChange: Dispatch<SetStateAction<ListQuery<Filter>>>
}

export function ListControls<Filter extends string>({
  searchLabel,
  filters,
  query,
  onChange,
}: ListControlsProps<Filter>) {
  // The field answers a keystroke at once; the list follows when there is time.
  const [search, setSearch] = useState(query.search)
  const change = (part: Partial<ListQuery<Filter>>) =>
    onChange(before => ({ ...before, ...part }))
  const [sorting, setSorting] = useState(false)
  return (
    <View className="gap-1 pt-3">
      <View className="flex-row items-center gap-1 pl-4 pr-2">
        <View className="flex-1">
          <SearchField
            label={searchLabel}
            value={search}
            onChangeText={text => {
              setSearch(text)
              startTransition(() => change({ search: text }))
            }}
          />
        </View>
        <IconButton icon="sort" label="Sort" onPress={() => setSorting(true)} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4"
      >
        <Chips
          label="Filter"
          options={filters}
          value={query.filter}
          onChange={filter => change({ filter })}
        />
      </ScrollView>
      <ChoiceSheet
        visible={sorting}
        title="Sort"
        options={ORDER_OPTIONS}
        value={query.order}
        onChange={order => change({ order })}
        onClose={() => setSorting(false)}
      />
    </View>
  )
}
