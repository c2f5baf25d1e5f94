<resources>
    <color name="bootsplash_background">#007c84</color>
</resources>
