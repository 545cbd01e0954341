<resources>
    <color name="brand">#1A1C22</color>
</resources>
