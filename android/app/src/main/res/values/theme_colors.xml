<resources>
    <!-- accent and background of the light scheme in src/ui/tokens.ts. -->
    <color name="accent">#00727A</color>
    <color name="window_background">#F5F8F9</color>
</resources>
