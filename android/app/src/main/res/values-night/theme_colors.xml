<resources>
    <!-- accent and background of the dark scheme in src/ui/tokens.ts. -->
    <color name="accent">#35CDD3</color>
    <color name="window_background">#061417</color>
</resources>
