import { useMemo, useState, type ReactNode } from 'react'
import { BottomBarsContext } from '@/hooks/useLayout'

type BottomBarsProviderProps = { children: ReactNode }

export const BottomBarsProvider = ({ children }: BottomBarsProviderProps) => {
	const [height, setHeight] = useState(0)
	const value = useMemo(() => ({ height, setHeight }), [height])
	return <BottomBarsContext value={value}>{children}</BottomBarsContext>
}
